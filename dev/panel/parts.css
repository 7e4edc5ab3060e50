.dev-card {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border: 1px solid var(--rule);
  border-radius: 16px;
  background: var(--card);
}

.dev-pages {
  padding: 4px;
}

.dev-card header {
  display: flex;
  justify-content: space-between;
}

.dev-card h2 {
  margin: 0;
  font-size: 15px;
}

.dev-card p {
  margin: 0;
  color: var(--muted);
  font-size: 13px;
}

:where(.dev-card) :is(button, select) {
  min-width: 0;
  min-height: 32px;
  padding: 0 8px;
  border: 0;
  border-radius: 10px;
  color: inherit;
  background: none;
  font: inherit;
  cursor: pointer;
}

.dev-card :focus-visible {
  outline: 2px solid var(--brand);
}

.dev-card button:is(:active, :disabled) {
  opacity: 0.6;
}

.dev-field {
  display: grid;
  grid-template-columns: 100px 1fr;
  align-items: center;
}

.dev-field > span {
  color: var(--muted);
}

.dev-field select {
  width: 100%;
  height: 36px;
  border: 1px solid var(--rule);
  background: var(--card);
}

.dev-choice {
  display: flex;
  padding: 2px;
  border-radius: 12px;
  color: var(--muted);
  background: var(--well);
}

.dev-choice button {
  flex: 1;
}

.dev-pages .dev-choice button {
  flex: auto;
}

.dev-choice [aria-pressed='true'] {
  color: var(--text);
  background: var(--card);
  box-shadow: 0 1px 2px var(--shadow);
  font-weight: 700;
}

.dev-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.dev-actions button {
  flex: auto;
  color: var(--brand);
  background: var(--brandTint);
  font-size: 13px;
  font-weight: 700;
}

.dev-actions button:hover {
  color: var(--onBrand);
  background: var(--brand);
}

.dev-suggestions button {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 8px;
  width: 100%;
  padding: 10px 0;
  border-top: 1px solid var(--rule);
  border-radius: 0;
  color: var(--muted);
  font-size: 13px;
  text-align: start;
  word-break: keep-all;
}

.dev-suggestions button:last-child {
  padding-bottom: 0;
}

.dev-suggestions strong {
  display: block;
  color: var(--text);
  font-size: 14px;
}

.dev-suggestions button:hover strong {
  color: var(--brand);
}
