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
  color-scheme: light dark;
}

body {
  display: flex;
  height: 100dvh;
  margin: 0;
  align-items: center;
  justify-content: center;
  background: light-dark(#dce3ee, #05080d);
}

#phone {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
}

/* Stands in for the system's text size. */
#phone [dir='auto'],
[role='dialog'] [dir='auto'] {
  zoom: var(--font-scale);
}

@media (min-width: 900px) {
  #phone {
    width: 390px;
    max-height: 844px;
    border-radius: 28px;
    box-shadow: 0 24px 80px #14203340;
  }
}
