.dev-preview {
  color: var(--muted);
  /* About as wide as a phone's type, which a desktop's own often isn't. */
  font-family: -apple-system, BlinkMacSystemFont, Roboto, Arial, sans-serif;
  font-size: 13px;
}

:where(.dev-preview figure, figure.dev-preview, .dev-preview button:not(.dev-card *)) {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
  color: inherit;
  background: none;
  font: inherit;
}

.dev-preview button {
  cursor: pointer;
}

.dev-preview strong {
  color: var(--text);
}

.dev-preview [data-doubt='true'] {
  color: var(--soon);
}

.dev-across {
  display: flex;
  align-items: center;
  justify-content: space-between;
  white-space: nowrap;
}

.dev-grow {
  flex: 1;
}

.dev-grow,
.dev-clipped,
.dev-pill {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.dev-two-lines {
  display: -webkit-box;
  overflow: hidden;
  white-space: normal;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.dev-pill {
  --height: var(--pill-height, 22px);
  box-sizing: border-box;
  flex: none;
  min-width: calc(var(--height) * 1.7);
  padding: 0 4px;
  border: 1px solid;
  border-radius: 7px;
  font-size: calc(var(--height) * 0.6);
  line-height: calc(var(--height) - 2px);
  text-align: center;
}

.dev-pill[data-look='time'] {
  min-width: calc(var(--height) * 2.3);
  border-radius: var(--height);
}

.dev-pill[data-long='true'] {
  font-size: calc(var(--height) * 0.48);
}
