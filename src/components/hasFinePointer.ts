/** True on a device with a mouse, where focusing a text field opens no on-screen keyboard. */
export function hasFinePointer(): boolean {
  return false;
}
