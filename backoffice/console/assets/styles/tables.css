.table {
    container-type: inline-size;
    position: relative;
    margin: -4px;
    padding: 4px;
    overflow-x: auto;
}
table {
    width: 100%;
    border-collapse: collapse;
}
th,
td {
    padding: 10px 8px;
    font-weight: 400;
    text-align: left;
    &:first-child {
        padding-left: 0;
    }
    &:last-child {
        padding-right: 0;
    }
    &:has(a.lines, input:not([type="hidden"]), .button) {
        padding-block: 4px;
    }
    &:not(.prose) {
        white-space: nowrap;
    }
}
thead th {
    padding-top: 0;
    color: var(--muted);
    font-size: 0.75rem;
    font-weight: 600;
}
tbody tr {
    border-top: 1px solid var(--rule);
}
td.total {
    font-weight: 600;
}
.figure,
.total,
.control {
    text-align: right;
    font-variant-numeric: tabular-nums;
}
.prose {
    min-width: 8rem;
    overflow-wrap: anywhere;
}
.lines {
    display: flex;
    flex-direction: column;
    justify-content: center;
}
a.lines {
    min-height: 44px;
    text-decoration: none;
    &:hover span {
        text-decoration: underline;
    }
}
td .field {
    width: 7rem;
    margin-left: auto;
    white-space: normal;
    input {
        padding-inline: 10px;
        font-weight: 600;
        text-align: right;
    }
}
@container (width < 35rem) {
    thead {
        display: none;
    }
    tbody tr {
        display: grid;
        grid-template-columns: repeat(auto-fill, minmax(5.75rem, 1fr));
        gap: 8px 12px;
        padding: 12px 0;
        &:last-child {
            padding-bottom: 0;
        }
    }
    .table tbody tr > * {
        padding: 0;
        text-align: left;
        white-space: normal;
    }
    .table:first-child tbody tr:first-child {
        padding-top: 0;
        border: 0;
    }
    tbody th {
        font-weight: 600;
    }
    tbody th,
    td.prose {
        grid-column: 1 / -1;
    }
    tr:has(.total, .control:not(:empty)) th {
        grid-column-end: -2;
    }
    tbody tr:not(:has(> :nth-child(4))) {
        grid-template-columns: 1fr 1fr;
    }
    td:empty {
        display: none;
    }
    td:not(.total, .control)::before {
        content: attr(data-title);
        display: block;
        color: var(--muted);
        font-size: 0.75rem;
    }
    td.total,
    td.control {
        grid-area: 1 / -2;
        place-self: center end;
    }
    td .field {
        width: auto;
    }
}
