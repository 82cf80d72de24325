@font-face {
  font-family: Geist-Regular;
  src: url('../../src/assets/fonts/Geist-Regular.ttf');
}

@font-face {
  font-family: Geist-Medium;
  src: url('../../src/assets/fonts/Geist-Medium.ttf');
}

@font-face {
  font-family: Geist-SemiBold;
  src: url('../../src/assets/fonts/Geist-SemiBold.ttf');
}

html {
  display: grid;
  height: 100%;
  place-items: center;
  color-scheme: light dark;
  background: light-dark(#dce3ee, #05080d);
}

body {
  width: 100vw;
  height: 100dvh;
  margin: 0;
}

#app {
  display: flex;
  height: 100%;
  overflow: hidden;
}

* {
  scrollbar-width: thin;
  scrollbar-color: #7c889966 transparent;
}

/* Stands in for the system's text size. */
[dir='auto'] {
  zoom: var(--font-scale);
}

@media (min-width: 900px) {
  body {
    width: 390px;
    max-height: 844px;
    border-radius: 28px;
    box-shadow: 0 24px 80px #14203340;
    /* Keeps dialogs inside the phone too. */
    contain: paint;
  }
}
