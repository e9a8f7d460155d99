.payment {
  padding: var(--gap) 14px;
  border-radius: var(--radius-card);
  background: var(--color-panel);
  font-size: var(--font-size-secondary);
}

.payment div {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: var(--gap);
}

.payment-total {
  font-size: var(--font-size-body);
}

.payment-total:not(:first-child) {
  margin-block-start: 8px;
  padding-block-start: 8px;
  border-block-start: 1px solid var(--color-border);
}

.payment-total small {
  display: block;
  color: var(--color-text-secondary);
  font-size: var(--font-size-caption);
  font-weight: 400;
}

dd {
  font-weight: 600;
}

.payment dd {
  flex: auto;
  text-align: end;
}

.payment-total dd strong {
  font-size: var(--font-size-heading);
  font-weight: 700;
}

/* The total is the panel's one large figure, unless it shows an arrival time. */
#panel:not(:has(.eta)) .payment-total:not(.payment-mixed) dd strong {
  font-size: var(--font-size-title);
}

/* A total in two currencies is long, so its label wraps instead of taking a line of its own. */
.payment-mixed dt {
  flex: 1;
}

.payment .payment-mixed dd {
  flex: initial;
}

.eta {
  flex: none;
  color: var(--color-brand-text);
  font-size: var(--font-size-secondary);
  font-weight: 600;
}

.eta strong {
  font-size: var(--font-size-figure);
  font-weight: 700;
}

.steps {
  display: flex;
  gap: 4px;
}

.step {
  flex: 1;
  block-size: 4px;
  border-radius: var(--radius-pill);
  background: var(--color-border);
}

.step-done,
.step-current {
  background: var(--color-brand);
}

.driver .plate {
  padding: 3px 8px 3px 15px;
  font-size: var(--font-size-button);
  font-weight: 700;
}

.rating {
  display: inline-block;
  margin-inline-start: 4px;
}

.rating .icon {
  color: var(--color-warning);
  inline-size: 1em;
  block-size: 1em;
  vertical-align: -0.15em;
}

.outcome {
  display: grid;
  flex-grow: 1;
  place-content: center;
  justify-items: center;
  gap: 8px;
  padding-block: var(--gap);
  text-align: center;
  text-wrap: balance;
}

.artwork {
  display: grid;
  inline-size: min(240px, 28vh);
  margin-block-end: 8px;
  background: url("../arch.svg") center / contain no-repeat;
}

.outcome p {
  color: var(--color-text-secondary);
}

@media (prefers-reduced-motion: no-preference) {
  .step-current {
    animation: pulse 0.9s ease-in-out infinite alternate;
  }
}

@keyframes pulse {
  to {
    opacity: 0.35;
  }
}
