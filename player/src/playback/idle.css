.idle {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  background: var(--backdrop);
  color: var(--container);
  text-align: center;
}

.idle p {
  max-width: 80%;
  margin: 0.5em 0 0;
  overflow-wrap: break-word;
  text-wrap: balance;
}

.idle-mark {
  width: 216px;
  height: 216px;
  fill: none;
  stroke: currentColor;
  stroke-width: 4;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.idle-play {
  fill: var(--amber);
  stroke: var(--amber);
}

.idle-caption {
  color: var(--surface);
  font-size: 56px;
  font-weight: 600;
}

.idle-note {
  font-size: 34px;
}
