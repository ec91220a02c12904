<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/tidemark_surface" />
  <foreground>
    <inset android:drawable="@drawable/tidemark_mark" android:inset="28%" />
  </foreground>
</adaptive-icon>
