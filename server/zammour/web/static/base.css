*,
::before,
::after {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  margin: 0;
  background: var(--color-surface);
  color: var(--color-text);
  font-family: "Poppins", "Readex Pro", system-ui, sans-serif;
  font-size: var(--font-size-body);
  line-height: 1.5;
  overflow-wrap: anywhere;
}

h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
figure {
  margin: 0;
  padding: 0;
}

ul,
ol {
  list-style: none;
}

h1,
.title {
  font-size: var(--font-size-title);
  font-weight: 700;
  line-height: 1.45;
}

h2,
.heading {
  font-size: var(--font-size-heading);
  font-weight: 600;
}

h3,
strong {
  font-size: inherit;
  font-weight: 600;
}

a {
  color: var(--color-brand-text);
}

button,
input,
textarea {
  color: inherit;
  font: inherit;
}

:focus-visible {
  outline: 2px solid var(--color-brand-text);
  outline-offset: 2px;
}

.secondary {
  color: var(--color-text-secondary);
  font-size: var(--font-size-secondary);
  font-weight: 400;
}

.visually-hidden {
  position: absolute;
  inline-size: 1px;
  block-size: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.icon {
  display: inline-block;
  flex: none;
  inline-size: 1.25em;
  block-size: 1.25em;
  background: currentcolor;
  mask-size: contain;
  vertical-align: middle;
}

.icon-globe-outline {
  mask-image: url("vendor/icons/globe-outline.svg");
}

.icon-arrow-back {
  mask-image: url("vendor/icons/arrow-back.svg");
}

[dir="rtl"] .icon-arrow-back {
  transform: scaleX(-1);
}

.brand {
  display: inline-flex;
  align-items: center;
  gap: 10px;
  font-size: var(--font-size-heading);
  font-weight: 700;
}

.language-toggle,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--color-panel);
  color: var(--color-text);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.language-toggle {
  min-block-size: var(--touch-target);
  padding-inline: 14px;
  font-size: var(--font-size-secondary);
  white-space: nowrap;
}

/* A system font, so that an English page downloads no Arabic font for this one word. */
.language-toggle[lang="ar"] {
  font-family: system-ui, sans-serif;
}

.button {
  min-block-size: var(--button-height);
  padding-inline: 24px;
  font-size: var(--font-size-button);
}

:is(.button, .language-toggle):hover {
  filter: brightness(0.97);
}

:is(.button, .language-toggle):active {
  filter: brightness(0.92);
}

.button:disabled {
  opacity: 0.5;
  cursor: default;
}

/* White on the gradient has a contrast of 3.1, which WCAG AA allows only for bold text from 19px. */
.button-primary {
  background: var(--gradient-brand);
  color: var(--color-white);
  font-size: var(--font-size-heading);
  font-weight: 700;
}

.button-primary:disabled {
  background: var(--color-border);
  color: var(--color-text);
}

.button-danger {
  background: var(--color-danger-fill);
  color: var(--color-danger-text);
}

.icon-button {
  flex: none;
  inline-size: var(--touch-target);
  min-block-size: var(--touch-target);
  padding: 0;
}

.input {
  inline-size: 100%;
  min-block-size: 48px;
  padding: 11px 14px;
  border: 1px solid var(--color-input-border);
  border-radius: var(--radius-input);
  background: var(--color-surface);
}

/* Keeps a phone number's groups in their typed order, also in Arabic-Indic digits. */
.input:is([type="tel"], [data-phone-number]) {
  direction: ltr;
  unicode-bidi: bidi-override;
}

.input[type="search"]:not(:placeholder-shown, [data-phone-number]) {
  unicode-bidi: plaintext;
}

/* In Arabic, a Latin query ends up on the button's side. */
.input::-webkit-search-cancel-button {
  margin-inline-start: var(--gap);
}

.input::placeholder {
  color: var(--color-text-secondary);
}

.input:focus-visible {
  outline-color: var(--color-brand);
  outline-offset: -1px;
}

.field {
  display: grid;
  align-content: start;
  gap: 6px;
}

.field-label {
  font-size: var(--font-size-secondary);
  font-weight: 600;
}

.illustration {
  display: grid;
  place-items: end center;
  inline-size: 240px;
  aspect-ratio: 7 / 6;
  background: url("village-backdrop.svg") center / contain no-repeat;
}

.illustration img {
  inline-size: 70%;
  margin-block-end: 3%;
}
