* {
    box-sizing: border-box;
    margin: 0;
}
body {
    display: flex;
    min-height: 100dvh;
    background: var(--page);
    color: var(--ink);
    font:
        0.875rem / 1.45 Inter,
        system-ui,
        sans-serif;
    overflow-wrap: break-word;
}
h1 {
    font-size: 1.625rem;
    line-height: 1.25;
    overflow-wrap: anywhere;
    text-wrap: balance;
}
h2 {
    font-size: 1.125rem;
    line-height: 1.3;
}
strong {
    font-weight: 600;
}
small {
    display: block;
    color: var(--muted);
    font-size: 0.75rem;
    font-weight: 400;
}
a {
    color: var(--indigo);
    font-weight: 600;
    text-underline-offset: 3px;
}
code,
pre {
    padding: 12px 16px;
    border-radius: 12px;
    background: var(--inset);
    font-size: 0.8125rem;
    overflow-wrap: anywhere;
    white-space: pre-wrap;
}
code {
    text-align: center;
    user-select: all;
}
:focus-visible {
    outline: 2px solid var(--indigo);
    outline-offset: 2px;
}
.lucide {
    flex: none;
    width: 20px;
    height: 20px;
}
.muted {
    color: var(--muted);
}
.sentence {
    font-size: 0.875rem;
    font-weight: 400;
}
.unbroken {
    white-space: nowrap;
}
.toned {
    color: var(--tone);
}
.eyebrow {
    display: flex;
    align-items: center;
    width: fit-content;
    color: var(--indigo);
    font-size: 0.8125rem;
    font-weight: 600;
    text-decoration: none;
    text-transform: uppercase;
    &:any-link {
        margin: -13px 0 -13px -6px;
        padding: 13px 0;
        position: relative;
    }
}
.unseen,
.skip:not(:focus) {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
    white-space: nowrap;
}

@media (width < 37.5rem) {
    h1 {
        font-size: min(1.375rem, 8vw);
    }
}
