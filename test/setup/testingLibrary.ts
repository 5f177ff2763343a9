import { cleanup, configure } from '@testing-library/react-native/pure';

configure({ asyncUtilTimeout: 20_000 });

// The library's own cleanup yields first, and a pending timer then updates state outside act().
afterEach(cleanup);
