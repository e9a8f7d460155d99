body {
  display: flex;
  flex-direction: column;
  max-inline-size: 1120px;
  min-block-size: 100dvh;
  padding-inline: var(--gutter);
  margin-inline: auto;
}

main {
  flex: 1;
  padding-block-end: 32px;
}

bdi[dir="ltr"] {
  white-space: nowrap;
}

.site-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-block: var(--gap);
}

.site-header a,
.site-footer a {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-block-size: var(--touch-target);
  color: inherit;
  text-decoration: none;
}

.site-footer {
  display: flex;
  flex-wrap: wrap;
  column-gap: 28px;
  padding-block: var(--gap) var(--gutter);
  border-block-start: 1px solid var(--color-border);
  color: var(--color-text-secondary);
  font-size: var(--font-size-secondary);
  font-weight: 600;
}

.site-footer a:hover {
  text-decoration: underline;
}

.tone-success {
  background: var(--color-success-fill);
  color: var(--color-success-text);
}

.lead {
  text-wrap: pretty;
  color: var(--color-text-secondary);
  font-size: var(--font-size-button);
}

h1 + .lead {
  margin-block-start: calc(-1 * var(--gap));
}

.hero {
  display: grid;
  align-items: center;
  justify-items: center;
  gap: var(--gutter);
  padding-block: var(--gap) 32px;
  text-align: center;
}

.hero .illustration {
  inline-size: clamp(140px, 60svh - 200px, 300px);
}

.hero h1 {
  font-size: clamp(1.75rem, 5vw, 3.75rem);
  line-height: 1.25;
  text-wrap: balance;
}

.hero-text,
.article,
.result {
  display: grid;
  gap: var(--gutter);
  inline-size: 100%;
}

.hero-text {
  max-inline-size: 480px;
}

.store-links {
  display: flex;
  flex-wrap: wrap;
  gap: var(--gap);
}

.store-links > * {
  flex: auto;
}

.store-links .button {
  padding-inline: 16px;
}

.invitation,
.form-card {
  padding: 16px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
}

.invitation {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--gap);
  text-align: start;
}

.invitation strong {
  display: block;
  font-size: var(--font-size-title);
  font-weight: 700;
  letter-spacing: 3px;
  user-select: all;
}

.invitation .button {
  min-block-size: var(--touch-target);
  padding-inline: 16px;
  background: var(--color-brand-fill);
  color: var(--color-brand-text);
  font-size: var(--font-size-body);
}

.topic {
  display: flex;
  gap: 16px;
  padding-block: 16px;
}

.topic + .topic {
  border-block-start: 1px solid var(--color-border);
}

.topic h2 {
  font-size: var(--font-size-button);
}

.topic p {
  color: var(--color-text-secondary);
}

.article {
  max-inline-size: 640px;
  padding-block-start: clamp(12px, 4vw, 48px);
  margin-inline: auto;
}

.form-card {
  display: grid;
  gap: var(--gap);
}

.form-card .input {
  min-block-size: var(--button-height);
  font-size: var(--font-size-heading);
}

.field-error {
  color: var(--color-danger-text);
  font-size: var(--font-size-secondary);
}

.result {
  --tile-size: 96px;

  justify-items: center;
  padding-block: 14vh;
  text-align: center;
}

.result .icon-tile {
  font-size: var(--font-size-figure);
}

@media (min-width: 860px) {
  .hero {
    grid-template-columns: 1fr 1fr;
    justify-items: start;
    padding-block: 40px 56px;
    text-align: start;
  }

  .hero .illustration {
    order: 1;
    justify-self: end;
    inline-size: min(100%, 480px);
  }

  .hero-text {
    gap: 28px;
  }

  .features {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    column-gap: 40px;
  }

  .features .topic {
    padding-block: 28px;
    border-block-start: 1px solid var(--color-border);
  }
}
