@import 'tailwindcss';
@import 'uniwind';

@source not './dev';
@source not './test';

@theme static {
  --font-inter: 'Inter_400Regular';
  --font-inter-medium: 'Inter_500Medium';
  --font-inter-semibold: 'Inter_600SemiBold';
  --font-inter-bold: 'Inter_700Bold';

  --radius-card: 18px;
  --radius-button: 14px;
  --radius-field: 12px;
  --radius-pill: 8px;

  --color-white: #ffffff;
  --color-black: #000000;
  --color-hero-muted: #ffffffd9;
  --color-hero-faint: #ffffff8c;
  --color-hero-tile: #ffffff1a;
  --color-hero-well: #00000038;
  --color-hero-good: #86efac;
  --color-hero-bad: #fecaca;
  --color-scrim: #00000080;
  --color-toast: #332d42;
}

@layer theme {
  :root {
    @variant light {
      --color-hero-top: #6b3fa0;
      --color-hero-middle: #4a1570;
      --color-hero-bottom: #2d0d45;
      --color-paused-top: #55535c;
      --color-paused-bottom: #26252b;
      --color-page: #f2f0eb;
      --color-card: #ffffff;
      --color-inset: #f0eee9;
      --color-line: #e8e6e1;
      --color-ink: #1a1a18;
      --color-muted: #5f5e5a;
      --color-fill: #534ab7;
      --color-danger: #a32d2d;
      --color-accent: #534ab7;
      --color-accent-tint: #eeedfe;
      --color-good: #0f6e56;
      --color-good-tint: #e1f5ee;
      --color-bad: #a32d2d;
      --color-bad-tint: #fcebeb;
      --color-warn: #854f0b;
      --color-warn-tint: #faeeda;
      --color-blue: #185fa5;
      --color-blue-tint: #e6f1fb;
      --color-coral: #993c1d;
      --color-coral-tint: #faece7;
      --color-olive: #3b6d11;
      --color-olive-tint: #eaf3de;
      --color-chart-food: #d85a30;
      --color-chart-rent: #7f77dd;
      --color-chart-utilities: #ef9f27;
      --color-chart-transport: #378add;
      --color-chart-shopping: #639922;
      --color-chart-entertainment: #d4537e;
      --color-chart-subscription: #1d9e75;
      --color-chart-other: #888780;
    }
    @variant dark {
      --color-hero-top: #4e2c7a;
      --color-hero-middle: #351052;
      --color-hero-bottom: #1f0930;
      --color-paused-top: #3f3d46;
      --color-paused-bottom: #1a191e;
      --color-page: #121016;
      --color-card: #1e1b25;
      --color-inset: #2a2733;
      --color-line: #322e3c;
      --color-ink: #f3f1f7;
      --color-muted: #b0acba;
      --color-fill: #6a5fd6;
      --color-danger: #b93a3a;
      --color-accent: #b7b1f2;
      --color-accent-tint: #2c2752;
      --color-good: #6fddb4;
      --color-good-tint: #12352b;
      --color-bad: #f6a3a3;
      --color-bad-tint: #431c1f;
      --color-warn: #f6c875;
      --color-warn-tint: #3d2c10;
      --color-blue: #93c5f5;
      --color-blue-tint: #152e48;
      --color-coral: #f5ae94;
      --color-coral-tint: #432216;
      --color-olive: #b3d98a;
      --color-olive-tint: #243314;
      --color-chart-food: #f0805a;
      --color-chart-rent: #9d96ee;
      --color-chart-utilities: #f3b350;
      --color-chart-transport: #62a8ee;
      --color-chart-shopping: #8cc04c;
      --color-chart-entertainment: #ec7fa3;
      --color-chart-subscription: #45c79d;
      --color-chart-other: #a19eab;
    }
  }
}
