/* The app uses the system font. Outside macOS, react-native-web's font stack resolves to this name. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF;
}

@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-22FF;
}

@font-face {
  font-family: 'MaterialDesignIcons';
  font-display: block;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
