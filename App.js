import { Root } from './src/features/app/Root.js';
// With no extension, Metro picks platform.web.js for the desktop.
import { createPlatform } from './src/features/platform/platform';

export default function App() {
  return <Root createPlatform={createPlatform} />;
}
