import product from '../app.config.js';

// Asset paths are relative to the Expo root, which here is one folder down.
export default JSON.parse(JSON.stringify(product).replaceAll('"./', '"../'));
