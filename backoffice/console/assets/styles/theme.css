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
