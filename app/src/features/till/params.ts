export type TillParams = {
  Till: undefined;
};
