.tone-neutral {
  background: var(--color-panel);
  color: var(--color-text);
}

.tone-warning {
  background: var(--color-warning-fill);
  color: var(--color-warning-text);
}

.tone-danger {
  background: var(--color-danger-fill);
  color: var(--color-danger-text);
}

.avatar,
.icon-tile {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  inline-size: var(--tile-size, 44px);
  block-size: var(--tile-size, 44px);
  overflow: hidden;
  border-radius: 50%;
  font-weight: 700;
}

.plate {
  display: inline-block;
  padding: 1px 6px 1px 13px;
  border: 1px solid var(--color-input-border);
  border-radius: 6px;
  background: linear-gradient(90deg, var(--color-plate-band) 7px, var(--color-white) 0);
  background-clip: padding-box;
  color: var(--color-black);
  font-size: var(--font-size-caption);
  font-weight: 600;
  white-space: nowrap;
}

.notice {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: var(--gap) 16px;
  border-radius: var(--radius-card);
  text-align: start;
}

.dialog {
  inline-size: 440px;
  padding: 28px;
  border: 0;
  border-radius: var(--radius-dialog);
  background: var(--color-surface);
  color: inherit;
  text-align: center;
}

.dialog::backdrop {
  background: var(--color-backdrop);
}

.dialog-icon {
  display: flex;
  align-self: center;
  padding: 16px;
  border-radius: 50%;
  font-size: var(--font-size-title);
}

.dialog-actions {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: var(--gap);
  margin-block-start: 4px;
}

.dialog-actions .button {
  flex: 1;
  white-space: nowrap;
}
