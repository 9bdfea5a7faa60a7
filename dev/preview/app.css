@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Scroll indicators take no space on a device. */
* {
  scrollbar-width: none;
}

/* Text fields draw their own focus state, as they do on a device. */
input,
textarea {
  outline: none;
}

/* A multiline field grows with its text, as it does on a device. */
textarea {
  field-sizing: content;
}
