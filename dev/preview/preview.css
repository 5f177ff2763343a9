html,
body {
  height: 100%;
  margin: 0;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  background: #27272b;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
}

/* Text fields draw their own focus border, as on a phone. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

@media (min-width: 500px) {
  #root {
    width: 390px;
    max-height: 844px;
    border-radius: 20px;
  }
}
