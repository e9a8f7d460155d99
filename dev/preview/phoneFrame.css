body:has(#phone-frame) {
  display: grid;
  place-items: center;
  background: #e5e7eb;

  @media (prefers-color-scheme: dark) {
    background: #374151;
  }
}

#phone-frame {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #111827;
  border-radius: 28px;
  box-shadow: 0 12px 40px rgb(0 0 0 / 25%);
}
