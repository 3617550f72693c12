@font-face {
  font-family: IBMPlexMono-Regular;
  src: url('../assets/fonts/IBMPlexMono-Regular.ttf');
}

@font-face {
  font-family: IBMPlexMono-SemiBold;
  src: url('../assets/fonts/IBMPlexMono-SemiBold.ttf');
}

@font-face {
  font-family: VT323-Regular;
  src: url('../assets/fonts/VT323-Regular.ttf');
}

/* The values of src/theme/colors.ts. */
:root {
  --background: #0a110d;
  --surface: #111b15;
  --surface-raised: #19271e;
  --border: #273a2e;
  --control-border: #578266;
  --text-strong: #d9ffe2;
  --text-secondary: #7db890;
  --accent: #7df29e;
  --accent-glow: #7df29e59;
  color-scheme: dark;
}

body {
  margin: 0;
}

::selection {
  background: #7df29e4d;
}
