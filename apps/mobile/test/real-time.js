// The app runs on real cryptography and storage here, which finish in their own time rather than inside act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
