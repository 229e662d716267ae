@font-face {
  font-family: Figtree;
  font-weight: 400;
  src: url('../assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: Figtree;
  font-weight: 600;
  src: url('../assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree;
  font-weight: 800;
  src: url('../assets/fonts/Figtree-ExtraBold.ttf');
}
