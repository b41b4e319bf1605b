/* Sizes are in canvas pixels: the shorter side is 1,080. */
.pairing {
  display: flex;
  flex-direction: column;
  align-items: center;
  background: var(--surface);
  color: var(--ink);
  font-size: 36px;
  text-align: center;
}

.pairing h1,
.pairing h2,
.pairing p {
  margin: 0;
}

.pairing header {
  align-self: stretch;
  margin: 0 -12%;
  padding: 84px 14% 96px;
  border-radius: 0 0 50% 50% / 0 0 130px 130px;
  background: var(--primary);
  color: var(--surface);
}

.pairing h1 {
  margin-bottom: 12px;
  font-size: 84px;
  font-weight: 700;
}

.pairing h2 {
  color: var(--primary);
  font-size: 40px;
  font-weight: 600;
}

.pairing-ways {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  margin: auto;
}

.pairing section {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: space-between;
  height: 440px;
  margin: 40px 60px;
}

.pairing section img {
  width: 376px;
  height: 376px;
}

.pairing-code {
  padding: 40px 30px 40px 54px;
  border-radius: 24px;
  background: var(--container);
  font:
    700 190px/1 'Roboto Mono',
    Menlo,
    Consolas,
    'DejaVu Sans Mono',
    monospace;
  letter-spacing: 24px;
  white-space: nowrap;
  user-select: all;
}

.pairing footer {
  padding-bottom: 44px;
  color: var(--primary);
  font-size: 26px;
}
