@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* Inter has no Devanagari. A phone falls back to its own font at the same weight, which a browser must be told. */
@font-face {
  font-family: Inter-SemiBold;
  src: local('Noto Sans Devanagari Bold'), local('Kohinoor Devanagari Semibold'), local('Nirmala UI Bold');
  unicode-range: U+0900-097F;
}
@font-face {
  font-family: Inter-Bold;
  src: local('Noto Sans Devanagari Bold'), local('Kohinoor Devanagari Bold'), local('Nirmala UI Bold');
  unicode-range: U+0900-097F;
}
