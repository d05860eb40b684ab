<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/hero" />
    <!-- 288dp is the icon size of the Android 12 splash screen, which precedes this drawable. -->
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/brand_mark"
        android:gravity="center" />
</layer-list>
