.dev-countdown,
.dev-countdown > figure,
.dev-countdown footer {
  display: grid;
  grid-template-columns: 100%;
  gap: 12px;
}

.dev-countdown > figure,
.dev-countdown footer,
.dev-countdown footer .dev-across {
  gap: 6px;
}

.dev-countdown header {
  --pill-height: 32px;
  gap: 12px;
}

.dev-countdown strong {
  font-size: 17px;
}

.dev-countdown .dev-two-lines {
  flex: 1;
  line-height: 16px;
}

.dev-lock-screen {
  padding: 16px;
  border-radius: 22px;
  background: var(--background);
}

.dev-expanded-island {
  padding: 18px 24px;
  border-radius: 40px;
  background: var(--scrim);
}

.dev-islands {
  display: grid;
  grid-template: 37px / 230px 37px;
  justify-content: center;
  gap: 12px;
}

.dev-islands figure {
  display: flex;
  align-items: center;
  justify-content: center;
  border-radius: 37px;
  background: var(--scrim);
}

.dev-islands figure:first-child {
  justify-content: space-between;
  padding: 0 12px;
}
