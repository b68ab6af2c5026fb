:root {
  --background: #ffffff;
  --surface: #f2f4f7;
  --border: #e1e5ec;
  --text-primary: #10141c;
  --text-secondary: #5b6578;
  --accent: #1f55e6;
  --accent-surface: #eaf0ff;
  --success: #0e7a43;
  --warning: #f5a800;
  --land: #e3e7ee;
  --country: #eef1f5;
  --park: #cfe8d2;
  --plaza: #f1ebdd;
  --water: #b5d3f5;
  --minor-road: #f8f9fb;
  --major-road: #ffffff;
  --route-whole: #9ba6ba;
  --shadow: 0 2px 16px rgb(11 18 32 / 12%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #10141c;
    --surface: #1e2532;
    --border: #2e3748;
    --text-primary: #f4f6fa;
    --text-secondary: #9ba6ba;
    --accent: #8ab0ff;
    --accent-surface: #18274d;
    --success: #5fd699;
    --land: #171c27;
    --country: #1e2532;
    --park: #182b27;
    --plaza: #22262f;
    --water: #18304f;
    --minor-road: #272f40;
    --major-road: #353f55;
    --route-whole: #6c7890;
    --shadow: 0 0 0 1px var(--border);
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  background: var(--land);
  color: var(--text-primary);
  font:
    1rem/1.375 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.5rem;
  letter-spacing: -0.02em;
  line-height: 1.25;
}

small {
  display: block;
  font-size: 0.8125rem;
  font-weight: 400;
}

.secondary {
  color: var(--text-secondary);
}

header {
  position: absolute;
  inset: 12px 16px auto;
  z-index: 1;
  display: flex;
  justify-content: space-between;
}

.brand,
nav {
  display: flex;
  align-items: center;
  border-radius: 16px;
  background: var(--background);
  box-shadow: var(--shadow);
}

.brand {
  gap: 8px;
  padding: 0 14px 0 10px;
  font-weight: 700;
}

nav a {
  display: grid;
  place-items: center;
  min-width: 52px;
  min-height: 48px;
  border: 4px solid transparent;
  border-radius: 16px;
  background-clip: padding-box;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
  text-decoration: none;
}

nav a:active,
nav a[aria-current='true'] {
  background-color: var(--accent-surface);
  color: var(--accent);
}

main {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  overflow: hidden;
}

.sheet {
  position: relative;
  display: grid;
  gap: 16px;
  padding: 24px 16px;
  border-radius: 24px 24px 0 0;
  background: var(--background);
  box-shadow: var(--shadow);
}

.notice {
  gap: 8px;
  padding: 40px 24px 56px;
  text-align: center;
}

@media (min-width: 760px) {
  main {
    flex-direction: row-reverse;
  }

  .sheet {
    align-self: start;
    width: 400px;
    margin: 116px 16px 16px;
    border-radius: 24px;
  }
}
