.button,
.round,
.chips a,
.choice-tiles button {
    display: inline-flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    min-height: 44px;
    border: 1px solid transparent;
    font-weight: 600;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
    &:hover {
        filter: brightness(0.95);
    }
    &:active {
        filter: brightness(0.88);
    }
}
.button {
    padding: 8px 18px;
    border-radius: 14px;
    .lucide {
        width: 18px;
        height: 18px;
    }
}
.solid {
    background: var(--indigo-fill);
    color: #ffffff;
}
.caution {
    background: var(--amber-fill);
    color: var(--on-amber);
}
.outline {
    border-color: var(--outline);
    background: var(--card);
    color: var(--indigo);
}
.link {
    align-self: start;
    padding: 0;
    background: none;
    text-align: left;
    color: var(--indigo);
    &:hover {
        text-decoration: underline;
    }
    td & {
        align-self: end;
    }
    .card-head & {
        min-width: 44px;
        margin-block: -10px;
    }
}
.buttons {
    display: flex;
    flex-wrap: wrap;
    justify-content: end;
    gap: 12px;
    &:empty {
        display: none;
    }
    .solid {
        min-width: min(45%, 13rem);
    }
}
.round {
    flex: none;
    width: 48px;
    height: 48px;
    border-radius: 50%;
    background: var(--card);
    color: var(--indigo);
    box-shadow: 0 2px 4px rgb(0 0 0 / 12%);
}
.chips {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    a {
        padding: 0 18px;
        border-color: var(--rule);
        border-radius: 22px;
        background: var(--card);
        color: var(--muted);
    }
    a[aria-current] {
        border-color: transparent;
        background: var(--indigo-fill);
        color: #ffffff;
    }
}
.choice-tiles {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    button {
        flex: 1 1 4rem;
        flex-direction: column;
        padding: 16px 0;
        border-radius: 12px;
        background: var(--inset);
        color: var(--muted);
    }
    button[aria-pressed="true"] {
        border-color: var(--indigo);
        background: var(--indigo-tint);
        color: var(--indigo);
    }
}

@media (width < 37.5rem) {
    .buttons > *,
    .inline .button {
        flex: 1 1 auto;
    }
}
