/* Overrides the tokens of theme.css. The console does not load it. */
@media (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;

    --color-brand-fill: #36261b;
    --color-brand-text: #ffa366;
    --color-text: #f3f4f6;
    --color-text-secondary: #a3acba;
    --color-surface: #151a23;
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
