.dev-watch {
  --pill-height: 26px;
  display: grid;
  grid-template-columns: 100%;
  align-content: start;
  justify-self: center;
  gap: 6px;
  width: 226px;
  height: 274px;
  padding: 14px 10px;
  overflow-y: auto;
  border: 8px solid var(--rule);
  border-radius: 52px;
  background: var(--scrim);
  scrollbar-width: none;
}

.dev-watch > :is(header, span) {
  padding: 0 10px;
}

.dev-watch strong {
  font-size: 16px;
}

.dev-watch button {
  display: grid;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 16px;
  background: var(--well);
}

.dev-watch article {
  display: grid;
  grid-template-columns: 100%;
  gap: 6px;
  padding: 8px 10px;
  border-radius: 14px;
  background: var(--card);
}

.dev-watch article[data-doubt] {
  background: var(--soonTint);
}
