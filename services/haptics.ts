export type Haptics = {
  tap: () => void;
  success: () => void;
};
