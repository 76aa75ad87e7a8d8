.card,
.task {
    border-radius: 16px;
    background: var(--card);
    box-shadow: var(--shadow);
}
.card {
    display: flex;
    flex-direction: column;
    gap: 16px;
    padding: 20px;
}
a.card {
    gap: 12px;
    padding: 16px;
    color: inherit;
    font-weight: 400;
    text-decoration: none;
    &:hover {
        box-shadow: 0 0 0 1px var(--indigo);
    }
}
.card-head {
    > div {
        flex: 1 1 8.5rem;
        min-width: 0;
    }
    p {
        margin-top: 2px;
        font-size: 0.8125rem;
    }
}
.task {
    summary {
        padding: 12px 16px;
        border-radius: 16px;
        list-style: none;
        cursor: pointer;
    }
    summary:hover strong {
        color: var(--indigo);
    }
    form {
        padding: 4px 16px 16px;
    }
    .row-end {
        color: var(--muted);
    }
    &[open] .row-end {
        rotate: 180deg;
    }
}
.row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 4px 12px;
}
.row-text {
    flex: 1 1 5.5rem;
    min-width: 0;
    strong {
        font-size: 0.9375rem;
    }
}
.row-end {
    display: flex;
    margin-left: auto;
    font-size: min(1rem, 8vw);
    font-weight: 700;
    font-variant-numeric: tabular-nums;
}
.tile {
    display: grid;
    flex: none;
    place-items: center;
    width: 44px;
    height: 44px;
    border-radius: 12px;
    background: var(--tint);
    color: var(--tone);
    font-weight: 700;
    &.plain {
        color: var(--indigo);
    }
}
.pill {
    display: inline-block;
    padding: 5px 12px;
    border-radius: 20px;
    background: var(--tint);
    color: var(--tone);
    font-size: 0.6875rem;
    font-weight: 700;
    text-transform: uppercase;
    text-align: center;
}
.banner {
    display: flex;
    gap: 12px;
    padding: 14px 16px;
    border-radius: 12px;
    background: var(--tint);
    font-size: 0.8125rem;
    .lucide {
        color: var(--tone);
    }
    p {
        min-width: 0;
        white-space: pre-line;
    }
    &[role] {
        box-shadow: inset 0 0 0 1px color-mix(in srgb, var(--tone) 35%, transparent);
        font-size: 0.875rem;
    }
}
.empty {
    display: flex;
    flex-direction: column;
    align-items: center;
    gap: 4px;
    padding: 20px 0;
    text-align: center;
    .tile {
        width: 48px;
        height: 48px;
        margin-bottom: 8px;
    }
    strong {
        max-width: 52ch;
        font-size: 1rem;
    }
    p {
        max-width: 48ch;
    }
    .button {
        margin-top: 12px;
    }
}
.facts {
    padding: 6px 16px;
    border-radius: 16px;
    background: var(--inset);
    div {
        display: flex;
        flex-wrap: wrap;
        align-items: baseline;
        gap: 0 16px;
        padding: 8px 0;
    }
    dt {
        color: var(--muted);
        font-size: 0.8125rem;
    }
    dd {
        flex: 1 1 auto;
        min-width: 0;
        font-weight: 600;
        text-align: right;
        white-space: pre-line;
    }
}
.figures {
    display: flex;
    flex-wrap: wrap;
    gap: 12px;
    div {
        display: grid;
        flex: 1 1 auto;
        min-width: min(6.5rem, 100%);
        align-content: space-between;
        padding: 14px 16px;
        border-radius: 16px;
        background: var(--tint);
    }
    dt {
        color: var(--tone);
        font-size: 0.8125rem;
        font-weight: 600;
    }
    dd {
        font:
            700 min(1.5rem, 8vw) / 1.3 Outfit,
            sans-serif;
        white-space: nowrap;
    }
}
.gradient {
    --tone: #ffffff;
    --tint: rgb(255 255 255 / 16%);
    padding: 22px 24px;
    border-radius: 24px;
    color: #ffffff;
    box-shadow: 0 8px 16px rgb(0 0 0 / 20%);
    background:
        radial-gradient(circle at 70px 10px, rgb(255 255 255 / 8%) 130px, transparent 131px),
        linear-gradient(135deg, #3552f2, #2f3fd4, #1e2a8a);
    strong {
        font:
            700 min(2.5rem, 9vw) / 1.3 Outfit,
            sans-serif;
    }
    .pill {
        text-transform: none;
    }
}
.steps {
    display: grid;
    grid-template-columns: repeat(6, auto);
    justify-content: space-between;
    gap: 16px;
    padding: 0;
    list-style: none;
    li {
        display: flex;
        align-items: center;
        gap: 10px;
    }
    .tile {
        width: 2.25rem;
        height: 2.25rem;
    }
}
.qr {
    align-self: center;
    width: 200px;
    border-radius: 12px;
    background: #ffffff;
    shape-rendering: crispEdges;
}
progress {
    width: 100%;
    height: 8px;
    overflow: hidden;
    border: 0;
    border-radius: 4px;
    background: var(--inset);
    appearance: none;
    &::-webkit-progress-bar {
        background: none;
    }
    &::-webkit-progress-value {
        border-radius: 4px;
        background: var(--indigo-fill);
    }
    &::-moz-progress-bar {
        background: var(--indigo-fill);
    }
}

@media (width < 75rem) {
    .steps {
        grid-template-columns: repeat(3, 1fr);
    }
}
@media (width >= 37.5rem) {
    .stack:not(.side) .facts {
        display: grid;
        grid-template-columns: repeat(auto-fit, minmax(11rem, 1fr));
        column-gap: 16px;
        div {
            display: block;
        }
        dd {
            text-align: left;
        }
    }
}
@media (width < 37.5rem) {
    .card {
        padding: 16px;
    }
    .steps {
        grid-template-columns: repeat(auto-fit, minmax(max(7.5rem, 40%), 1fr));
        gap: 16px 8px;
    }
}
/* Only enlarged text makes a window this narrow. */
@media (width < 15rem) {
    .row .tile {
        display: none;
    }
}
