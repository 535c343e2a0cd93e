// Navigation after a request. The user can leave the screen before the response
// arrives, and must then stay on the screen that they went to.

export function closeScreenIfFocused(navigation) {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}

export function navigateIfFocused(navigation, screenName, params) {
  if (navigation.isFocused()) {
    navigation.navigate(screenName, params);
  }
}

export function popToIfFocused(navigation, screenName, params) {
  if (navigation.isFocused()) {
    navigation.popTo(screenName, params);
  }
}
