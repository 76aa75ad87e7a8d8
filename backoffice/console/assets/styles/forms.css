form,
.field {
    display: flex;
    flex-direction: column;
    gap: 16px;
    min-width: 0;
}
.field {
    gap: 6px;
    label {
        font-size: 0.8125rem;
        font-weight: 600;
    }
}
.fields {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(100%, 11rem), 1fr));
    gap: 16px;
}
.inline {
    display: flex;
    flex-flow: row wrap;
    align-items: end;
    gap: 12px;
    .field {
        flex: 1 1 8.5rem;
    }
    > .field:first-of-type {
        flex: 6 1 16rem;
    }
}
input,
select,
textarea,
button,
::file-selector-button {
    color: inherit;
    font: inherit;
}
input,
select,
textarea {
    width: 100%;
    min-height: 44px;
    padding: 8px 14px;
    border: 1px solid var(--outline);
    border-radius: 12px;
    background: var(--card);
    &:focus-visible {
        outline-offset: -1px;
    }
    &[aria-invalid="true"] {
        border-color: var(--loss);
        outline-color: var(--loss);
    }
    &[readonly] {
        border-color: transparent;
        background: var(--inset);
    }
}
select {
    padding-right: 38px;
    background: var(--card) url("/assets/chevron.svg") right 12px center / 20px no-repeat;
    text-overflow: ellipsis;
    appearance: none;
}
textarea {
    resize: vertical;
}
input[type="file"] {
    padding: 10px;
    border-style: dashed;
    color: var(--muted);
    cursor: pointer;
}
::file-selector-button {
    margin-right: 12px;
    padding: 8px 12px;
    border: 0;
    border-radius: 8px;
    background: var(--indigo-tint);
    color: var(--indigo);
    font-weight: 600;
}
.fault {
    color: var(--loss);
    font-weight: 600;
}

@media (width < 37.5rem) {
    /* Smaller text makes a phone zoom in on the field. */
    input,
    select,
    textarea {
        font-size: 1rem;
    }
}
