// The `exports` map of @tabler/icons-react-native 3.48 points single icons at type files that do
// not exist. Remove this declaration when a release corrects the path.
declare module '@tabler/icons-react-native/*' {
  import type { Icon } from '@tabler/icons-react-native';

  const icon: Icon;
  export default icon;
}
