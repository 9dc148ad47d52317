<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.85" android:scaleY="0.85" android:translateX="26.8" android:translateY="26.8">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M26 4h12l6 7-12 11-12-11z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M32 23a18.5 18.5 0 1 0 0 37a18.5 18.5 0 1 0 0-37zM32 28.5a13 13 0 1 0 0 26a13 13 0 1 0 0-26z" />
    </group>
</vector>
