:root {
  color-scheme: light dark;
  --ground: light-dark(#f3f2f6, #121117);
  --surface: light-dark(#ffffff, #1e1c26);
  --text: light-dark(#17151f, #f4f3f8);
  --muted: light-dark(#666470, #a9a6b6);
  --border: light-dark(#dedce5, #373443);
  --danger: light-dark(#d11a2a, #ff8a93);
  --link: light-dark(#6338e8, #b9a4ff);
  --brand: #6338e8;
}
