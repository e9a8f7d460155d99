@font-face {
  font-family: "Poppins";
  font-weight: 400;
  font-display: swap;
  src: url("vendor/fonts/poppins-latin-400-normal.woff2");
}

@font-face {
  font-family: "Poppins";
  font-weight: 600;
  font-display: swap;
  src: url("vendor/fonts/poppins-latin-600-normal.woff2");
}

@font-face {
  font-family: "Poppins";
  font-weight: 700;
  font-display: swap;
  src: url("vendor/fonts/poppins-latin-700-normal.woff2");
}

@font-face {
  font-family: "Readex Pro";
  font-weight: 400;
  font-display: swap;
  src: url("vendor/fonts/readex-pro-arabic-400-normal.woff2");
  unicode-range: U+0600-06FF, U+FB50-FDFF, U+FE70-FEFC;
}

@font-face {
  font-family: "Readex Pro";
  font-weight: 600;
  font-display: swap;
  src: url("vendor/fonts/readex-pro-arabic-600-normal.woff2");
  unicode-range: U+0600-06FF, U+FB50-FDFF, U+FE70-FEFC;
}

@font-face {
  font-family: "Readex Pro";
  font-weight: 700;
  font-display: swap;
  src: url("vendor/fonts/readex-pro-arabic-700-normal.woff2");
  unicode-range: U+0600-06FF, U+FB50-FDFF, U+FE70-FEFC;
}

:root {
  color-scheme: light;

  --color-brand: #f25100;
  --color-brand-fill: #fff0e3;
  --color-brand-text: #c2410c;
  --color-text: #111827;
  --color-text-secondary: #5b6472;
  --color-surface: #fff;
  --color-floating: #fff;
  --color-thumb: #fff;
  --color-panel: #f4f5f7;
  --color-border: #e5e7eb;
  --color-input-border: #8b93a1;
  --color-backdrop: #11182780;
  --color-success-text: #047857;
  --color-success-fill: #d9f7e8;
  --color-danger: #c81e1e;
  --color-danger-text: #c81e1e;
  --color-danger-fill: #fee7e7;
  --color-warning: #f59e0b;
  --color-warning-text: #92400e;
  --color-warning-fill: #fef3c7;
  --color-route-faded: #b4bbc6;
  --color-white: #fff;
  --color-black: #111827;
  --color-plate-band: #1d4ed8;
  --gradient-brand: linear-gradient(90deg, #e84700, #fb6000);
  --shadow-raised: 0 8px 28px #11182724;
  --shadow-control: 0 1px 3px #11182733;

  --font-size-figure: 1.875rem;
  --font-size-title: 1.5625rem;
  --font-size-heading: 1.1875rem;
  --font-size-button: 1.0625rem;
  /* iOS zooms in on a field whose text is smaller than 16px. */
  --font-size-input: 1rem;
  --font-size-body: 0.9375rem;
  --font-size-secondary: 0.8125rem;
  --font-size-caption: 0.75rem;
  --font-size-attribution: 0.625rem;

  --radius-input: 12px;
  --radius-card: 16px;
  --radius-dialog: 30px;
  --radius-pill: 999px;

  --gutter: 20px;
  --gap: 12px;
  --button-height: 56px;
  --touch-target: 44px;
}

@media (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;

    --color-brand-fill: #36261b;
    --color-brand-text: #ffa366;
    --color-text: #f3f4f6;
    --color-text-secondary: #a3acba;
    --color-surface: #151a23;
    --color-floating: #2a3242;
    --color-thumb: #465267;
    --color-panel: #212835;
    --color-border: #2e3747;
    --color-input-border: #7c8799;
    --color-backdrop: #000000a6;
    --color-success-text: #4ade9b;
    --color-success-fill: #12352a;
    --color-danger-text: #ff8a8a;
    --color-danger-fill: #3b1d22;
    --color-warning-text: #fcd34d;
    --color-warning-fill: #382e14;
    --color-route-faded: #6b768a;
    --shadow-raised: 0 8px 28px #00000080;
  }
}
