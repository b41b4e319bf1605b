.paired {
  cursor: none;
}

/* A slow pulse: it must catch the eye across a shop, and be safe for everyone in it. */
.identify {
  display: flex;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
  border: 36px solid var(--amber);
  animation: identify 0.7s ease-in-out infinite alternate;
}

.identify p {
  max-width: 80%;
  padding: 48px 72px;
  border-radius: 24px;
  background: var(--amber);
  color: var(--ink);
  font-size: 120px;
  font-weight: 700;
  line-height: 1.1;
  text-align: center;
  overflow-wrap: break-word;
  text-wrap: balance;
}

@keyframes identify {
  to {
    border-color: var(--primary);
    background: rgba(0, 116, 168, 0.6);
  }
}
