.table {
    container-type: inline-size;
    position: relative;
    margin: -4px;
    padding: 4px;
    overflow-x: auto;
    /* Rows become blocks under 40em of this size, so it sets how much room a table needs. */
    font-size: 0.875rem;
    &:has(thead :nth-child(7)) {
        font-size: 1.0625rem;
    }
    &.compact {
        font-size: 0.375rem;
    }
}
table {
    width: 100%;
    font-size: 0.875rem;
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
        padding-block: 6px;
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
.compact tr > * {
    min-width: 0;
    overflow-wrap: break-word;
    white-space: normal;
}
.lines {
    display: flex;
    flex-direction: column;
    justify-content: center;
}
a.lines {
    min-height: 44px;
    text-decoration: none;
    &:hover > span {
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
@container (width < 40em) {
    thead {
        display: none;
    }
    table,
    tbody {
        display: block;
    }
    tbody tr {
        display: flex;
        flex-wrap: wrap;
        column-gap: 0.75rem;
        padding: 12px 0;
        &:last-child {
            padding-bottom: 0;
        }
        /* Ends the line that holds the row's name, and its total or control. */
        &::before {
            content: "";
            order: 1;
            width: 100%;
        }
    }
    .table tbody tr > * {
        max-width: 100%;
        padding: 0;
        text-align: left;
        white-space: normal;
    }
    .table:first-child tbody tr:first-child {
        padding-top: 0;
        border: 0;
    }
    .table tbody th {
        flex: 1 1 7rem;
        min-width: 0;
        font-weight: 600;
    }
    td:empty {
        display: none;
    }
    td.prose {
        width: 100%;
    }
    td:is(.total, .control) {
        align-self: center;
    }
    .table td:not(.total, .control) {
        order: 2;
        min-width: calc((100% - 1.6rem) / 3);
        margin-top: 8px;
        &::before {
            content: attr(data-title);
            display: block;
            color: var(--muted);
            font-size: 0.75rem;
        }
    }
    td .field {
        width: 6.5rem;
        max-width: 100%;
    }
    td .field:has(.fault) {
        width: 9rem;
    }
}
