@font-face {
  font-family: PublicSans-Regular;
  src: url('../../src/assets/fonts/PublicSans-Regular.ttf');
}

@font-face {
  font-family: PublicSans-SemiBold;
  src: url('../../src/assets/fonts/PublicSans-SemiBold.ttf');
}

@font-face {
  font-family: PublicSans-Bold;
  src: url('../../src/assets/fonts/PublicSans-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
