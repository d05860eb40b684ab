<resources>
    <style name="AppTheme" parent="BaseAppTheme">
        <item name="android:windowSplashScreenBackground">@color/hero</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/brand_mark</item>
    </style>
</resources>
