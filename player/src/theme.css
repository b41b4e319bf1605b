/* The app's blue, and what both pages start from. */
:root {
  --primary: #0074a8;
  --container: #c0e2ff;
  --surface: #f9fdff;
  --ink: #00324b;
  --amber: #ffc043;
  --backdrop: linear-gradient(150deg, #006595, #00324b);
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: var(--backdrop);
  font-family: system-ui, Roboto, 'Segoe UI', 'Noto Sans', sans-serif;
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
  user-select: none;
}
