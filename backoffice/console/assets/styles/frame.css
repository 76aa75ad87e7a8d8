.skip {
    position: absolute;
    z-index: 1;
    padding: 14px 20px;
    border-radius: 12px;
    background: var(--card);
}
.brand {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 44px;
    color: var(--ink);
    text-decoration: none;
    strong {
        font:
            700 1.375rem / 1.1 Outfit,
            sans-serif;
    }
}
.rail {
    flex: none;
    width: 15.5rem;
    padding: 24px 16px;
    border-right: 1px solid var(--rule);
    background: var(--card);
    .brand {
        margin: 0 8px 24px;
    }
    nav {
        width: auto;
        padding: 0;
        border: 0;
        background: var(--card);
    }
    nav a {
        display: flex;
        align-items: center;
        gap: 12px;
        min-height: 44px;
        margin-bottom: 4px;
        padding: 0 10px 0 14px;
        border-radius: 12px;
        color: var(--muted);
        text-decoration: none;
        &:hover {
            background: var(--inset);
            color: var(--ink);
        }
        &[aria-current] {
            background: var(--indigo-tint);
            color: var(--indigo);
        }
    }
}
.count {
    min-width: 22px;
    margin-left: auto;
    padding: 2px 6px;
    border-radius: 11px;
    background: var(--amber-fill);
    color: var(--on-amber);
    font-size: 0.75rem;
    text-align: center;
    white-space: nowrap;
}
.page,
.doorway {
    position: relative;
    isolation: isolate;
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: 20px;
    min-width: 0;
    &::before {
        content: "";
        position: absolute;
        z-index: -1;
        inset: 0 0 auto;
        height: var(--wash-height, 10.625rem);
        border-radius: 0 0 40px 40px;
        background: var(--wash);
    }
}
.page {
    padding: 26px max(36px, (100% - 1280px) / 2) 48px;
    &:has(> .banner) {
        --wash-height: 14.375rem;
    }
}
.doorway {
    --wash-height: 18.75rem;
    align-items: center;
    padding: min(10vh, 96px) 20px 48px;
    .card {
        width: min(100%, 26.25rem);
        padding: 28px 24px;
        border-radius: 24px;
    }
}
.heading,
.spread,
.card-head {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
}
.spread,
.card-head {
    flex-wrap: wrap;
}
.columns {
    display: flex;
    align-items: start;
    gap: 20px;
}
.stack {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: 16px;
    min-width: 0;
}
.side {
    flex: 0 0 clamp(18.75rem, 31%, 23.75rem);
    gap: 12px;
    &:empty {
        display: none;
    }
}
.stack > h2:not(:first-child) {
    margin-top: 8px;
}

@media (width < 75rem) {
    .columns {
        flex-direction: column;
        align-items: stretch;
    }
    .side-first {
        flex-direction: column-reverse;
    }
    .stack {
        flex: none;
    }
}
@media (width >= 56.25rem) {
    .menu-button {
        display: none;
    }
    .rail nav {
        position: sticky;
        inset: 16px auto auto;
        display: block;
        overflow: visible;
    }
}
@media (width < 56.25rem) {
    body {
        flex-direction: column;
    }
    .rail {
        display: flex;
        align-items: center;
        justify-content: space-between;
        width: auto;
        padding: 8px 20px;
        border: 0;
        .brand {
            margin: 0;
        }
        nav {
            inset: auto 0 0;
            max-height: 88dvh;
            padding: 24px 20px;
            border-radius: 32px 32px 0 0;
        }
        nav::backdrop {
            background: rgb(0 0 0 / 50%);
        }
    }
    .menu-button {
        background: var(--inset);
        box-shadow: none;
    }
    .page {
        gap: 16px;
        padding: 20px 20px 40px;
    }
}
