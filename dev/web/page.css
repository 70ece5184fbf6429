@font-face {
  font-family: Pretendard-Regular;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Regular.woff2');
}
@font-face {
  font-family: Pretendard-SemiBold;
  src: url('pretendard/dist/web/static/woff2/Pretendard-SemiBold.woff2');
}
@font-face {
  font-family: Pretendard-Bold;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Bold.woff2');
}

html {
  height: 100%;
  color-scheme: light dark;
  font-family: sans-serif;
  background: light-dark(#dde1e9, #07080b);
}
body {
  position: relative;
  height: 100%;
  margin: 0;
}
#app {
  display: flex;
  height: 100%;
  overflow: hidden;
}
#controls {
  display: none;
}
.tab-notice {
  margin: auto;
  padding: 24px;
  text-align: center;
}

/* Phones break Korean between words. */
:lang(ko) {
  word-break: keep-all;
}

/* A covered screen must keep its size, or its list mounts every row. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* As a flex item, the list would be laid out whole again for each change in a row. */
#route-list {
  display: block;
}
/* And painted whole again. A phone draws each view by itself. */
#route-list > div > div {
  contain: content;
}

@media (min-width: 760px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
  }
  /* The transform keeps popups, which attach to the body, inside the phone. */
  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    transform: translateX(-156px);
    border-radius: 32px;
    box-shadow:
      0 0 0 1px light-dark(#c9ced9, #2b303d),
      0 20px 60px #0f111733;
  }
  #app {
    border-radius: 32px;
  }
  body > div > div {
    clip-path: inset(0 round 32px);
  }
  #controls {
    display: block;
    position: absolute;
    top: 16px;
    left: calc(100% + 40px);
    width: 272px;
    font:
      14px/21px Pretendard-Regular,
      sans-serif;
  }
  #controls h2 {
    margin: 20px 0 4px;
    font:
      16px/22px Pretendard-Bold,
      sans-serif;
  }
  #controls p {
    margin: 0 0 8px;
  }
  #controls label {
    display: flex;
    gap: 8px;
    padding: 4px 0;
  }
  #controls button {
    margin: 4px 8px 4px 0;
    padding: 8px 12px;
    border: 0;
    border-radius: 10px;
    font: inherit;
    color: white;
    background: #2341db;
    cursor: pointer;
  }
  #controls button:disabled {
    opacity: 0.5;
  }
}
