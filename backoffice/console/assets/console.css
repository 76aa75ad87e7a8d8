/* Fonts and colours */

@font-face {
    font-family: Inter;
    font-weight: 400;
    font-display: swap;
    src: url("/fonts/Inter_400Regular.ttf");
}
@font-face {
    font-family: Inter;
    font-weight: 600;
    font-display: swap;
    src: url("/fonts/Inter_600SemiBold.ttf");
}
@font-face {
    font-family: Inter;
    font-weight: 700;
    font-display: swap;
    src: url("/fonts/Inter_700Bold.ttf");
}
@font-face {
    font-family: Outfit;
    font-weight: 700;
    font-display: swap;
    src: url("/fonts/Outfit_700Bold.ttf");
}

:root {
    color-scheme: light dark;
    --page: light-dark(#f9fafb, #0f172a);
    --card: light-dark(#ffffff, #1e293b);
    --inset: light-dark(#f3f4f6, #0f172a);
    --ink: light-dark(#111827, #f8fafc);
    --muted: light-dark(#5f6572, #97a6ba);
    --rule: light-dark(#e5e7eb, #334155);
    --outline: light-dark(#8892a4, #5a7396);
    --wash: light-dark(#e6ecfd, #171e3c);
    --indigo-fill: #5b5ef0;
    --indigo: light-dark(#4a4def, #9a9cf6);
    --indigo-tint: light-dark(#dae2ff, #1c2348);
    --amber-fill: #f59e0b;
    --on-amber: #111827;
    --gain: light-dark(#0a7350, #10bc83);
    --loss: light-dark(#ca1111, #f48484);
    --shadow: 0 1px 3px rgb(0 0 0 / 7%);
}
[data-appearance="light"] {
    color-scheme: light;
}
[data-appearance="dark"] {
    color-scheme: dark;
}

.indigo {
    --tone: var(--indigo);
    --tint: var(--indigo-tint);
}
.amber {
    --tone: light-dark(#8d5a06, #f59e0b);
    --tint: light-dark(#fff7ed, #322b25);
}
.gain {
    --tone: var(--gain);
    --tint: light-dark(#dcf5ec, #12332f);
}
.loss {
    --tone: var(--loss);
    --tint: light-dark(#fdecec, #3a2230);
}
.plain {
    --tone: var(--muted);
    --tint: var(--inset);
}

/* Text */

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
}
code {
    text-align: center;
    overflow-wrap: anywhere;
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
        min-height: 44px;
        margin: -13px 0 -12px -6px;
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

/* The frame */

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
    width: 248px;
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
        height: var(--wash-height, 170px);
        border-radius: 0 0 40px 40px;
        background: var(--wash);
    }
}
.page {
    padding: 26px max(36px, (100% - 1280px) / 2) 48px;
    &:has(> .banner) {
        --wash-height: 230px;
    }
}
.doorway {
    --wash-height: 300px;
    align-items: center;
    padding: min(10vh, 96px) 20px 48px;
    .card {
        width: min(100%, 420px);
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
    flex: 0 0 clamp(300px, 31%, 380px);
    gap: 12px;
    &:empty {
        display: none;
    }
}
.stack > h2:not(:first-child) {
    margin-top: 8px;
}

/* Cards and what is in them */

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
        min-width: 0;
    }
    p {
        margin-top: 2px;
        font-size: 0.8125rem;
    }
    > :not(:first-child) {
        flex: none;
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
    font-size: 1rem;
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
    white-space: nowrap;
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
        align-items: baseline;
        justify-content: space-between;
        gap: 16px;
        padding: 8px 0;
    }
    dt {
        flex: none;
        color: var(--muted);
        font-size: 0.8125rem;
    }
    dd {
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
        flex: 1 0 7.5rem;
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
            700 1.5rem / 1.3 Outfit,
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
            700 clamp(1.75rem, 9vw, 2.5rem) / 1.3 Outfit,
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
        width: 36px;
        height: 36px;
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

/* Tables */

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
@container (width < 560px) {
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

/* Forms */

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
    > :is(.field, .banner):first-child {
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
    &::placeholder {
        color: var(--muted);
        font-weight: 400;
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

/* Buttons */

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
    gap: 8px;
    button {
        flex: 1;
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

/* Widths */

@media (width < 1200px) {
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
    .steps {
        grid-template-columns: repeat(3, 1fr);
    }
}
@media (width >= 900px) {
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
@media (width < 900px) {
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
@media (width >= 600px) {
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
@media (width < 600px) {
    h1 {
        font-size: 1.375rem;
    }
    /* Smaller text makes a phone zoom in on the field. */
    input,
    select,
    textarea {
        font-size: 1rem;
    }
    .card {
        padding: 16px;
    }
    .steps {
        grid-template-columns: repeat(2, 1fr);
        gap: 16px 8px;
    }
    .buttons > *,
    .inline .button {
        flex: 1 1 auto;
    }
}
