export default function FirstProfileScreen() {
  return null;
}
