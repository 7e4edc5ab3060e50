.dev-widgets {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  width: 338px;
}

.dev-widgets > .dev-card {
  flex: 1;
  align-content: center;
  padding: 0 8px;
  border: 0;
  background: none;
}

.dev-widget {
  display: flex;
  flex-direction: column;
  border-radius: 22px;
  background: var(--card);
  box-shadow:
    0 0 0 1px var(--rule),
    0 2px 10px var(--shadow);
  text-align: end;
}

.dev-widget small {
  font-size: 10px;
  line-height: 16px;
}

.dev-widget-lines {
  display: grid;
  flex: 1;
  grid-auto-rows: 1fr;
}

.dev-widget-lines > div {
  display: flex;
  min-width: 0;
}

.dev-widget-stop {
  display: grid;
  flex: 1;
  grid-template-columns: 100%;
  align-content: start;
  text-align: start;
}

.dev-widget-stop span.dev-grow:not(:empty) {
  padding: 0 2px 0 6px;
  font-size: 12px;
}

.dev-widget small.dev-widget-mark {
  margin: 0 3px 0 2px;
  line-height: 11px;
  text-align: end;
  white-space: pre;
}

.dev-widget :empty + small.dev-widget-mark,
.dev-widget-line i {
  font-size: 9px;
  font-style: normal;
}

.dev-widget-line {
  flex: 1;
  min-width: 0;
  text-align: start;
}

.dev-widget-line small {
  line-height: 12px;
}

.dev-widget-line strong {
  color: var(--text);
  font-size: 11px;
}

.dev-widget-notice {
  display: grid;
  flex: 1;
  place-content: center;
  place-items: center;
  gap: 8px;
  line-height: 18px;
}
