.overline {
  margin-block-end: -10px;
  color: var(--color-text-secondary);
  font-size: var(--font-size-secondary);
  font-weight: 600;
}

.endpoints {
  padding-block: 8px;
  border-block: 1px solid var(--color-border);
}

.endpoints div {
  position: relative;
  padding-block: 2px;
  padding-inline-start: 28px;
}

.endpoints .secondary {
  font-weight: 400;
}

.endpoints div::before {
  content: "";
  position: absolute;
  inset-block-start: 6px;
  inset-inline-start: 2px;
  inline-size: 14px;
  block-size: 14px;
  border: 4px solid;
  border-radius: 4px;
}

.endpoints div:first-child::before {
  border-radius: 50%;
  color: var(--color-brand);
}

.endpoints div:first-child::after {
  content: "";
  position: absolute;
  inset-block: 23px -3px;
  inset-inline-start: 8px;
  border-inline-start: 2px dotted var(--color-input-border);
}

.emergency-numbers {
  display: flex;
  gap: 8px;
  margin-block-start: -4px;
}

.emergency-numbers .button {
  flex: auto;
  flex-direction: column;
  gap: 0;
  padding: 6px;
  border-radius: var(--radius-card);
  font-size: var(--font-size-caption);
  font-weight: 400;
  text-align: center;
}

.emergency-numbers strong {
  font-size: var(--font-size-button);
  font-weight: 700;
}
