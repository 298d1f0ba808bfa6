<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/ic_launcher_background"/>
  <foreground android:drawable="@mipmap/ic_launcher_foreground"/>
  <!-- The foreground is white on transparent, so it is also the themed icon's mask. -->
  <monochrome android:drawable="@mipmap/ic_launcher_foreground"/>
</adaptive-icon>
