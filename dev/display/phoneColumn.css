/* On a wide window, the app is a centered column as wide as a large phone. */
@media (min-width: 600px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    background: #e2e8f0;
  }

  html > body {
    width: 430px;
    max-height: 932px;
    /* Clips the content, and makes the body the containing block of fixed elements. */
    contain: paint;
    box-shadow: 0 12px 48px rgb(15 23 42 / 20%);
  }
}

@media (min-width: 600px) and (prefers-color-scheme: dark) {
  html {
    background: #1e293b;
  }
}
