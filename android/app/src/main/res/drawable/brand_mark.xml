<!-- BRAND_MARK_PATH from src/assets/brandMark.ts, inside the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.8"
        android:scaleY="0.8"
        android:translateX="28.4"
        android:translateY="27.4">
        <path
            android:fillColor="#FFF7ED"
            android:fillType="evenOdd"
            android:pathData="M33 2 C33.5 10 38.5 14.5 43.5 20 C48.5 25.5 53 32 53 41 C53 53 43.8 62 32 62 C20.2 62 11 53 11 41.5 C11 33.5 14.5 27.5 19 23 C19.3 26 20.5 28.3 22.8 29.8 C21.3 19 24.8 8.5 33 2 Z M22.5 38.5 L41.5 38.5 C44.5 38.5 44.5 43 41.5 43 L22.5 43 C19.5 43 19.5 38.5 22.5 38.5 Z M22.5 47 L34 47 C37 47 37 51.5 34 51.5 L22.5 51.5 C19.5 51.5 19.5 47 22.5 47 Z" />
    </group>
</vector>
