<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/brand</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/page</item>
    </style>

    <style name="SplashTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/brand</item>
        <item name="android:windowBackground">@drawable/splash</item>
    </style>
</resources>
