html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: light-dark(#f5f4ef, #11140f);
}

:root {
  color-scheme: light dark;
}

#root {
  display: flex;
}
