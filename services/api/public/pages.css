@font-face {
  font-family: Fraunces;
  font-weight: 600;
  font-display: swap;
  src: url('Fraunces-SemiBold.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 400;
  font-display: swap;
  src: url('Figtree-Regular.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 600;
  font-display: swap;
  src: url('Figtree-SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --screen: linear-gradient(#fedfce, #ffe3c3);
  --scene: url('scene-light.svg');
  --card: #ffffff;
  --text: #3e3e3e;
  --text-muted: #585858;
  --link: #96470f;
  --destructive: #b3372f;
  --on-destructive: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --screen: linear-gradient(#2d1b0e, #3d2412);
    --scene: url('scene-dark.svg');
    --card: #47301f;
    --text: #fff8f0;
    --text-muted: #dcc8b6;
    --link: #f7ba53;
    --destructive: #ff9a90;
    --on-destructive: #2d1b0e;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
html {
  min-height: 100%;
  background: var(--screen);
}
body {
  max-width: 592px;
  margin: 0 auto;
  padding: 16px;
  color: var(--text);
  font:
    1rem/1.5 Figtree,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  height: 168px;
  text-align: end;
  padding: 16px 24px;
  border-radius: 28px;
  background: var(--scene) center bottom / cover;
}
header,
h1 {
  font:
    600 1.75rem/1.3 Fraunces,
    serif;
}
h2 {
  font-size: 1.125rem;
  font-weight: 600;
}
main,
section,
form {
  display: grid;
  gap: 12px;
}
main {
  margin-top: 24px;
}
section {
  padding: 20px;
  border-radius: 18px;
  background: var(--card);
}
form {
  margin-top: 8px;
}
label,
strong {
  font-weight: 600;
}
input,
button {
  width: 100%;
  min-height: 48px;
  padding: 0 16px;
  border-radius: 12px;
  font: inherit;
}
input {
  border: 1px solid var(--text-muted);
  background: var(--card);
  color: inherit;
}
button {
  border: 0;
  background: linear-gradient(90deg, #f7ba53, #f7a053);
  color: #3a2410;
  font-weight: 600;
  cursor: pointer;
}
button.destructive {
  background: var(--destructive);
  color: var(--on-destructive);
}
a {
  padding: 12px 8px;
  color: var(--link);
  font-weight: 600;
  text-align: center;
}
:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}
footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  margin-top: 24px;
  font-size: 0.875rem;
}
.introduction {
  margin-bottom: 8px;
  font-size: 1.125rem;
}
.note {
  color: var(--text-muted);
  font-size: 0.875rem;
}
.error {
  color: var(--destructive);
}
