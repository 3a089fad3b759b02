jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
