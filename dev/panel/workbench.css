.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  min-width: 0;
  background: #d9d3c6;
}
.frame {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 390px;
  height: min(844px, 100vh - 32px);
  overflow: clip;
  border-radius: 28px;
  box-shadow: 0 12px 40px #0003;
}
/* A native multiline input grows with its content. A textarea needs this to do the same. */
.frame textarea[aria-label='Note title'] {
  field-sizing: content;
}
.tools {
  display: grid;
  gap: 10px;
  box-sizing: border-box;
  width: 290px;
  max-height: calc(100vh - 32px);
  padding: 18px;
  overflow: auto;
  border-radius: 16px;
  background: #fffefb;
  color: #1d1b16;
  font:
    13px/1.4 DMSans_400Regular,
    sans-serif;
  accent-color: #3d6647;
}
.tools :is(h2, p) {
  margin: 0;
}
.tools h2 {
  font-size: 16px;
}
.tools label {
  display: flex;
  align-items: center;
  gap: 8px;
}
.tools .stacked {
  display: grid;
  gap: 4px;
}
.tools :is(button, select, textarea) {
  padding: 8px;
  border: 1px solid #cfc8b8;
  border-radius: 8px;
  background: #f1ece2;
  color: inherit;
  font: inherit;
}
.tools select {
  margin-left: auto;
}
.prompt {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0008;
}
.handle {
  display: none;
}

@media (max-width: 760px) {
  .frame {
    width: 100%;
    height: 100%;
    border-radius: 0;
  }
  aside {
    position: fixed;
    top: 0;
    display: grid;
    justify-items: center;
  }
  aside:not(.unfolded) .tools {
    display: none;
  }
  aside .tools {
    box-shadow: 0 12px 40px #0006;
  }
  .handle {
    display: block;
    width: 56px;
    height: 10px;
    border: 0;
    border-radius: 0 0 8px 8px;
    background: #85807466;
  }
}
