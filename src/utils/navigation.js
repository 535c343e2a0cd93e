/**
 * Closes a screen after its request. If the user has left it in the meantime,
 * `goBack` would close whichever screen is now on top.
 */
export function closeScreenIfFocused(navigation) {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}
